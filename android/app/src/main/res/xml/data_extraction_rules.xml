<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" disables cloud backups but not a transfer to a new phone. -->
<data-extraction-rules>
    <!-- AsyncStorage is in the files directory. Triggers and the saved volume belong to one phone. -->
    <device-transfer>
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
