<resources>
    <color name="app_accent">#23408E</color>
    <color name="app_background">#FAF6EF</color>
    <!-- Launcher and shortcut icons keep these colors in dark mode. -->
    <color name="icon_primary">#23408E</color>
    <color name="icon_primary_muted">#E6EBF8</color>
</resources>
