-- With these, the hand-over counts read none of an initiative's signatures, which are spread over the whole table.
CREATE INDEX signatures_anonymized ON signatures (initiative_id) WHERE user_id IS NULL;
CREATE INDEX signatures_with_sealed_code ON signatures (initiative_id) WHERE sealed_personal_code IS NOT NULL;
