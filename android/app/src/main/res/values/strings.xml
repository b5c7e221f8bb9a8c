<resources>
    <string name="app_name">Birchmark</string>
</resources>
