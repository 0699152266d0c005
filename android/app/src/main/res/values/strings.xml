<resources>
    <string name="app_name">Stagehop</string>
</resources>
