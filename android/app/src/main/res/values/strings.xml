<resources>
    <string name="app_name">Offing</string>
</resources>
