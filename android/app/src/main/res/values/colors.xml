<resources>
    <color name="accent">#00756E</color>
    <color name="background">#FFFFFF</color>
    <color name="launcher_background">#00756E</color>
</resources>
