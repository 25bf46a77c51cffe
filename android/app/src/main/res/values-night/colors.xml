<resources>
    <color name="app_background">#0E1512</color>
    <color name="app_primary">#52D6A4</color>
</resources>
