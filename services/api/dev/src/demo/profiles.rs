use anyhow::Result;

use super::Demo;

pub async fn seed_profiles(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
