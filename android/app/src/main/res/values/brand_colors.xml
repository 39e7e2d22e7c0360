<resources>
    <color name="brand_primary">#4F46E5</color>
    <color name="widget_background">#0F172A</color>
    <color name="widget_glow">#323191</color>
    <color name="widget_accent">#A5B4FC</color>
    <color name="widget_text">#F1F5F9</color>
    <color name="widget_text_muted">#CBD5E1</color>
</resources>
