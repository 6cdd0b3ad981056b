<resources>
    <color name="brand">#0069D9</color>
</resources>
