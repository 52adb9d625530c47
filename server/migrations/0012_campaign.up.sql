CREATE UNIQUE INDEX initiative_events_one_closing_soon ON initiative_events (initiative_id) WHERE kind = 'closing_soon';
