mod confirmation;
mod removal;
mod request;

use crate::support::*;

async fn delete_account(user: &TestUser) {
    user.delete("/me")
        .await
        .assert_status(StatusCode::NO_CONTENT);
}

async fn create_user_with_email(app: &TestApp, is_verified: bool) -> TestUser {
    let mut claims = app.issuer.build_claims("departed");
    claims["email"] = json!("departed@example.com");
    claims["email_verified"] = json!(is_verified);
    app.post_id_token(&app.issuer.sign_token(&claims)).await;
    app.create_user("departed").await
}

async fn list_tables_containing(app: &TestApp, text: &str) -> Vec<String> {
    let statement = "
        select tablename::text from pg_tables
        where schemaname = 'public' and strpos(
            query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text, $1
        ) > 0";
    let query = sqlx::query_scalar(statement).bind(text);
    query.fetch_all(&app.pool).await.unwrap()
}
