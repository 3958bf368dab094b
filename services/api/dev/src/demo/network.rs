use anyhow::Result;

use super::Demo;

pub async fn seed_network(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
