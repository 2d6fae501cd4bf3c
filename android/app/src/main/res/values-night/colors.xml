<resources>
    <color name="background">#12131A</color>
    <color name="surface">#1C1E28</color>
    <color name="primary">#A5A6FF</color>
</resources>
