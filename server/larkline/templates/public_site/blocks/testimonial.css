.testimonial {
  display: flex;
  width: 100%;
  flex: 1;
  flex-direction: column;
  align-items: inherit;
  gap: 14px;
}
.testimonial blockquote {
  flex: 1;
  font-size: 1.06em;
  white-space: pre-line;
}
.testimonial-quote blockquote {
  font-size: clamp(23px, 2.6vw, 32px);
  line-height: 1.3;
  text-wrap: balance;
}
.testimonial-bar {
  padding-inline: 20px;
  border-left: 3px solid var(--accent);
}
.testimonial figcaption {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 15px;
  line-height: 1.35;
  text-align: left;
}
.testimonial b {
  display: block;
  font-weight: 650;
}
.testimonial .marker {
  font-size: 20px;
  object-fit: cover;
}
.stars {
  color: var(--accent);
  letter-spacing: 3px;
  line-height: 1;
}
.sample {
  padding: 2px 10px;
  border: 1px dashed;
  border-radius: 8px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
}
