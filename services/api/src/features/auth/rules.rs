use chrono::TimeDelta;
use sha2::{Digest, Sha256};
use validator::ValidateEmail;

pub const MIN_PASSWORD_LENGTH: u64 = 10;
pub const MAX_PASSWORD_LENGTH: u64 = 128;
pub const CHALLENGE_TTL: TimeDelta = TimeDelta::minutes(15);
pub const MAX_CODE_ATTEMPTS: i32 = 5;

pub fn normalize_email(email: &str) -> String {
    email.trim().to_lowercase()
}

pub fn is_deliverable_email(email: &str) -> bool {
    email.validate_email()
        && email
            .parse::<lettre::Address>()
            .is_ok_and(|address| address.domain().contains('.'))
}

/// Accepts a code as people type it: in either case, with spaces or hyphens.
pub fn normalize_code(code: &str) -> String {
    code.chars()
        .filter(char::is_ascii_alphanumeric)
        .collect::<String>()
        .to_ascii_uppercase()
}

/// `server_secret` prevents a reader of the database from searching the small space of codes.
pub fn hash_challenge_secret(server_secret: &str, challenge_secret: &str) -> Vec<u8> {
    Sha256::new()
        .chain_update(server_secret)
        .chain_update(challenge_secret)
        .finalize()
        .to_vec()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn ordinary_addresses_are_deliverable() {
        for email in ["sean.o'neil@rig.example", "tech+jobs@mail.rig.example"] {
            assert!(is_deliverable_email(email), "{email} was rejected");
        }
    }

    #[test]
    fn incomplete_addresses_are_not_deliverable() {
        for email in [
            "tech",
            "tech@rig",
            "@rig.example",
            "a b@rig.example",
            "a..b@rig.example",
        ] {
            assert!(!is_deliverable_email(email), "{email} was accepted");
        }
    }
}
