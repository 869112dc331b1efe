ALTER TABLE filing_parts
  DROP CONSTRAINT filing_parts_doubt_check,
  ADD CHECK (doubt IN ('unnamed', 'no_role', 'contradicted', 'ambiguous_bass'));
