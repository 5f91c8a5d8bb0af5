<?xml version="1.0" encoding="utf-8"?>
<!-- The app looks these resources up by name, which resource shrinking cannot detect. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/*,@drawable/ic_notification" />
