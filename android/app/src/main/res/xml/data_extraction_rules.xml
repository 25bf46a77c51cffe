<?xml version="1.0" encoding="utf-8"?>
<!-- API 31 and later. RKStorage is AsyncStorage's database. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="hitotsu.db" />
        <include domain="database" path="hitotsu.db-journal" />
        <include domain="database" path="hitotsu.db-wal" />
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-journal" />
        <include domain="database" path="RKStorage-wal" />
        <include domain="file" path="backup_disabled" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="hitotsu.db" />
        <include domain="database" path="hitotsu.db-journal" />
        <include domain="database" path="hitotsu.db-wal" />
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-journal" />
        <include domain="database" path="RKStorage-wal" />
        <include domain="file" path="backup_disabled" />
    </device-transfer>
</data-extraction-rules>
