<resources>
    <color name="background">#F7F8FB</color>
    <color name="surface">#FFFFFF</color>
    <color name="primary">#5451E4</color>
    <color name="icon_background">#5451E4</color>
</resources>
