<resources>
    <string name="app_name">Squeaky</string>
    <string name="new_note">New note</string>

    <string name="widget_name">Board</string>
    <string name="widget_description">Page through a board and cross notes off.</string>
    <string name="widget_save_error">Squeaky couldn’t save that. Free up some storage and try again.</string>
    <string name="previous_page">Previous page</string>
    <string name="next_page">Next page</string>
    <string name="page_description">Page %1$d of %2$d</string>
    <string name="note_open">not crossed off</string>
    <string name="note_crossed">crossed off</string>
    <string name="board_is_clean">Board is clean</string>
    <string name="board_not_found">Board not found</string>
    <string name="board_not_found_hint">Edit this widget to choose another board.</string>
    <string name="no_snapshot">Open Squeaky to get started</string>

    <string name="picker_title">Choose a board</string>
    <string name="picker_close">Close</string>
    <string name="picker_no_boards">Your boards will be listed here after you open Squeaky.</string>
    <plurals name="open_note_count">
        <item quantity="one">%d open note</item>
        <item quantity="other">%d open notes</item>
    </plurals>
</resources>
