<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Doorby</string>

    <string name="widget_name">Next start</string>
    <string name="widget_description">See when to start getting ready.</string>
    <string name="widget_heading">Next start · %1$s</string>
    <string name="widget_start_day">Start · %1$s</string>
    <string name="widget_leave_time">Leave %1$s</string>
    <string name="widget_arrival_time">Arrive %1$s</string>
    <string name="widget_yesterday">Yesterday</string>
    <string name="widget_today">Today</string>
    <string name="widget_tomorrow">Tomorrow</string>
    <string name="widget_accessibility_label">%1$s. Start %2$s at %3$s, leave %4$s, arrive %5$s.</string>
    <string name="widget_empty_title">Nothing planned</string>
    <string name="widget_empty_hint">Plan an event</string>

    <string name="widget_preview_heading">Next start · Work</string>
    <string name="widget_preview_start_time">08:00</string>
    <string name="widget_preview_leave_time">Leave 08:40</string>
    <string name="widget_preview_arrival_time">Arrive 09:00</string>
</resources>
