<resources>
    <!-- COLORS.BACKGROUND.BOTTOM and TONES.accent in src/utils/Theme.ts. -->
    <color name="background">#05080b</color>
    <color name="accent">#3ddcaa</color>
</resources>
