use anyhow::Result;

use super::Demo;

pub async fn seed_chat(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
