<resources>
    <string name="app_name">Rubban</string>
</resources>
