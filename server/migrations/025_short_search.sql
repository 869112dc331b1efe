-- Every substring of one or two characters that contains no space. The cost makes the planner use
-- the index below instead of calling the function for each row.
CREATE FUNCTION list_short_substrings(folded text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
RETURN ARRAY(
  SELECT unnest(ARRAY[first, rtrim(first || coalesce(second, ''))])
  FROM unnest(string_to_array(folded, NULL), string_to_array(substr(folded, 2), NULL)) pair (first, second)
  WHERE first <> ' ');

-- For searches such as "Bb", which have no trigram to look up.
CREATE INDEX ON message_texts USING gin (ensemble_id, list_short_substrings(folded) COLLATE "C")
  WITH (gin_pending_list_limit = 128);
