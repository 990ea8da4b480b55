"""The sample restaurants that `npm run dev` creates in an empty database."""
