use anyhow::Result;

use super::Demo;

pub async fn seed_applications(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
