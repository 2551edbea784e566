-- Up Migration

-- An Apple refresh token and its client id, as a JWE. It is kept only to be revoked on deletion.
ALTER TABLE identities
  ADD encrypted_grant text CHECK (encrypted_grant IS NULL OR provider = 'apple');
