use anyhow::Result;

use super::Demo;

pub async fn seed_projects(_demo: &mut Demo) -> Result<()> {
    Ok(())
}
