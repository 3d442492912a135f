<resources>
    <string name="app_name">Squeaky</string>
</resources>
