use super::types::PlanOrder;
use crate::{config::Config, gateways::Mail};

const DEFAULT_PAYMENT_INSTRUCTIONS: &str = "We will email you an invoice with our bank details.";

pub fn compose_order_mail(config: &Config, recipient: String, order: &PlanOrder) -> Mail {
    let PlanOrder {
        reference,
        amount,
        currency,
        billing_name,
        billing_address,
        ..
    } = order;
    let company_name = &order.company.name;
    let term = match order.term_months {
        1 => "1 month".to_owned(),
        month_count => format!("{month_count} months"),
    };
    let instructions = config.billing.payment_instructions.as_deref();
    let instructions = instructions.unwrap_or(DEFAULT_PAYMENT_INSTRUCTIONS);
    let link = config.build_app_link(&format!("/companies/{}/plan", order.company.id));

    Mail {
        recipient,
        subject: format!("Your Crewgrid Premium order {reference}"),
        text: format!(
            "Thank you for ordering {term} of Crewgrid Premium for {company_name}.\n\n\
             Amount: {currency} {amount}\n\
             Payment reference: {reference}\n\n\
             Billed to:\n{billing_name}\n{billing_address}\n\n\
             {instructions}\n\n\
             Quote the reference with your payment. Premium starts, or is extended, when we have \
             confirmed it.\n\n\
             {link}\n"
        ),
    }
}
