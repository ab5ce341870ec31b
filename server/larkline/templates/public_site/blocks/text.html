<p class="text text-{{ props.size }} text-{{ props.layout }} color-{{ props.color }}">{{ render_emphasis(props.text) }}</p>
