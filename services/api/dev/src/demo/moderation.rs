use anyhow::Result;

use super::Demo;

pub async fn seed_moderation(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
