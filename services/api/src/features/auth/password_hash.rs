//! Argon2id hashes in the PHC string format.

use anyhow::{Context, Result};
use argon2::{
    Algorithm, Argon2, Block, Params, Version,
    password_hash::{
        generate_salt,
        phc::{Output, PasswordHash, Salt},
    },
};
use parking_lot::Mutex;

const ALGORITHM: Algorithm = Algorithm::Argon2id;
const VERSION: Version = Version::V0x13;

/// Reused, because glibc retains hundreds of MiB after a burst of hashes that each allocate their
/// 19 MiB. `AppState::password_pool` bounds the number of buffers.
static MEMORY_BUFFERS: Mutex<Vec<Vec<Block>>> = Mutex::new(Vec::new());

pub fn create_hash(password: &str) -> Result<String> {
    let salt = Salt::new(&generate_salt())?;
    let password_hash = PasswordHash {
        algorithm: ALGORITHM.ident(),
        version: Some(VERSION.into()),
        params: Params::default().try_into()?,
        hash: Some(calculate_output(password, &salt, Params::default())?),
        salt: Some(salt),
    };
    Ok(password_hash.to_string())
}

pub fn verify_hash(password: &str, password_hash: Option<&str>) -> Result<bool> {
    let Some(password_hash) = password_hash else {
        // Hash anyway, so that the response time does not show whether the account has a password.
        create_hash(password)?;
        return Ok(false);
    };
    let expected = PasswordHash::new(password_hash)?;
    let salt = expected
        .salt
        .as_ref()
        .context("password_hash has no salt")?;
    let output = calculate_output(password, salt, Params::try_from(&expected)?)?;
    // `Output` compares in constant time.
    Ok(expected.hash == Some(output))
}

fn calculate_output(password: &str, salt: &[u8], params: Params) -> Result<Output> {
    let mut memory = MEMORY_BUFFERS.lock().pop().unwrap_or_default();
    memory.resize(params.block_count(), Block::default());
    let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
    let argon2 = Argon2::new(ALGORITHM, VERSION, params);
    argon2.hash_password_into_with_memory(password.as_bytes(), salt, &mut output, &mut memory)?;
    MEMORY_BUFFERS.lock().push(memory);
    Ok(Output::new(&output)?)
}
