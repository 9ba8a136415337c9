button.notification {
  display: grid;
  padding: 12px 16px;
  background: #f2f6f9;
  color: #05080b;
  text-align: left;
  overflow-wrap: anywhere;
}

.pending {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px;
  overflow-wrap: anywhere;
}
