use anyhow::Result;

use super::Demo;

pub async fn seed_companies(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
