<resources>
    <color name="accent">#4FD1C5</color>
    <color name="background">#17191A</color>
</resources>
