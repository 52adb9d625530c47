-- With these, the hand-over counts read none of an initiative's signatures, which are spread over the whole table.
CREATE INDEX signatures_anonymized ON signatures (initiative_id) WHERE user_id IS NULL;
CREATE INDEX signatures_with_sealed_code ON signatures (initiative_id) WHERE sealed_personal_code IS NOT NULL;

-- The signer list reads one user for each row, and this index is less than half the size of the table.
CREATE INDEX users_names_by_id ON users (id) INCLUDE (full_name, birth_date);
