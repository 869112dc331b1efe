<resources>
    <color name="ic_launcher_background">#1c1f20</color>
    <color name="bootsplash_background">#000000</color>
</resources>
