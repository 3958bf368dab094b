use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Serialize, Deserialize)]
struct Claims {
    jti: Uuid,
}

/// Signs and verifies the JWT that identifies a row of `access_tokens`.
pub struct AccessTokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl AccessTokenCodec {
    pub fn new(secret: &str) -> Self {
        let mut validation = Validation::new(Algorithm::HS256);
        // Expiry depends on the last use, which the database records, so there is no `exp` claim.
        validation.required_spec_claims.clear();
        Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())
                .expect("Config validates JWT_SECRET"),
            decoding_key: DecodingKey::from_secret(secret.as_bytes())
                .expect("Config validates JWT_SECRET"),
            validation,
        }
    }

    pub fn encode(&self, access_token_id: Uuid) -> anyhow::Result<String> {
        let claims = Claims {
            jti: access_token_id,
        };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    /// Returns the access token's id if the signature is valid.
    pub fn decode(&self, access_token: &str) -> Option<Uuid> {
        let token =
            jsonwebtoken::decode::<Claims>(access_token, &self.decoding_key, &self.validation)
                .ok()?;
        Some(token.claims.jti)
    }
}
