<resources>
    <string name="app_name">Paintloupe</string>
</resources>
