<hr class="divider divider-{{ props.layout }}">
