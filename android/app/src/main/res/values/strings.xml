<resources>
    <string name="app_name">Sheaf</string>

    <string name="share_title">Save to your Inbox</string>
    <string name="share_save">Save</string>
    <string name="share_save_link">Save link</string>
    <string name="share_save_article">Save article</string>
    <string name="share_saved">Saved to your Sheaf Inbox</string>
    <string name="share_saved_signed_out">Saved. Sign in to Sheaf to add it to your Inbox.</string>
    <string name="share_unsupported">Sheaf can save links, text, images and PDFs.</string>
    <string name="share_too_large">Files can be up to 200 MB.</string>
    <string name="share_failed">That wasn’t saved. Check your free space and share it again.</string>

    <string name="widget_today">Today</string>
    <string name="widget_today_description">See what’s due and tick it off.</string>
    <string name="widget_capture">Quick capture</string>
    <string name="widget_capture_description">Type or speak a note into your Inbox.</string>
    <string name="widget_status">Focus and progress</string>
    <string name="widget_status_description">Follow your focus timer or an AI task.</string>
</resources>
