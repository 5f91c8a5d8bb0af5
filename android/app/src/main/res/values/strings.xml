<resources>
    <string name="app_name">Sunsquat</string>
</resources>
