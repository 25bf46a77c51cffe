<?xml version="1.0" encoding="utf-8"?>
<!-- API 24 to 30. RKStorage is AsyncStorage's database. -->
<full-backup-content>
    <include domain="database" path="hitotsu.db" />
    <include domain="database" path="hitotsu.db-journal" />
    <include domain="database" path="hitotsu.db-wal" />
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-journal" />
    <include domain="database" path="RKStorage-wal" />
    <include domain="file" path="backup_disabled" />
</full-backup-content>
