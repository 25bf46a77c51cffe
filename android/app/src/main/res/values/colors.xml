<resources>
    <color name="app_background">#F7FAF7</color>
    <color name="app_primary">#0B7A57</color>
</resources>
