<resources>
    <color name="bootsplash_background">#0b0e11</color>
</resources>
