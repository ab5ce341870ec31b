<p style="max-width: 552px; margin: 4px auto 0; padding: 0 4px; color: #5C5C5C; font-size: 13px">Don’t want these emails? <a href="{{ url }}" style="color: #5C5C5C">Unsubscribe</a></p>
