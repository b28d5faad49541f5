<resources>
    <string name="app_name">ربّان</string>
</resources>
