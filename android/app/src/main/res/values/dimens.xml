<resources>
    <dimen name="widget_min_width">110dp</dimen>
    <dimen name="widget_min_height">110dp</dimen>
    <dimen name="widget_padding">8dp</dimen>
    <dimen name="widget_padding_left">12dp</dimen>
    <dimen name="widget_header_height">35dp</dimen>
    <dimen name="widget_footer_height">14dp</dimen>
    <dimen name="widget_arrow_width">30dp</dimen>
    <dimen name="widget_new_note_width">40dp</dimen>
    <dimen name="widget_checkbox_width">26dp</dimen>
    <dimen name="widget_text_inset">4dp</dimen>
</resources>
