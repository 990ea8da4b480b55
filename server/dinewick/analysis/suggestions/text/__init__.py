"""Reading of review text: cues, clauses, dish names and their faults."""
