<resources>
    <string name="app_name">Pitchloom</string>
</resources>
