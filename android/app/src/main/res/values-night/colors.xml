<resources>
    <color name="app_accent">#A9BDFF</color>
    <color name="app_background">#15120F</color>
</resources>
