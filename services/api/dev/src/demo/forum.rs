use anyhow::Result;

use super::Demo;

pub async fn seed_forum(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
