<resources>
    <string name="app_name">Hoodpin</string>
    <string name="next_meet">Next meet</string>
    <string name="next_meet_description">The next meet that you are going to or hosting.</string>
    <string name="next_meet_empty_title">Nothing planned</string>
    <string name="next_meet_empty_detail">Find one on the map</string>
    <string name="live_now">Live now</string>
    <string name="meets_nearby">Meets nearby</string>
    <string name="no_places">Nothing to show yet. Open Hoodpin on your phone when parked.</string>
</resources>
