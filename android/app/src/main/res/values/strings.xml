<resources>
    <string name="app_name">Placard</string>
    <string name="shortcut_scan">Scan block</string>
    <string name="shortcut_search">Search</string>
</resources>
