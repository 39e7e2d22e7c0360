<resources>
    <color name="bootsplash_background">#0f172a</color>
</resources>
